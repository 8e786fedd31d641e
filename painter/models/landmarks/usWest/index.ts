export * as denver from '@veduta/painter/models/landmarks/usWest/denver';
export * as losAngeles from '@veduta/painter/models/landmarks/usWest/losAngeles';
export * as saltLakeCity from '@veduta/painter/models/landmarks/usWest/saltLakeCity';
export * as sanDiego from '@veduta/painter/models/landmarks/usWest/sanDiego';
export * as sanFrancisco from '@veduta/painter/models/landmarks/usWest/sanFrancisco';
export * as seattle from '@veduta/painter/models/landmarks/usWest/seattle';
