export * from '@veduta/app/components/core/Box';
export * from '@veduta/app/components/core/Icon';
export * from '@veduta/app/components/core/Row';
export * from '@veduta/app/components/core/Separator';
export * from '@veduta/app/components/core/Touchable';
