export * from '@veduta/app/theme/colors';
export * from '@veduta/app/theme/overlay';
export * from '@veduta/app/theme/metrics';
export * from '@veduta/app/theme/typography';
export * from '@veduta/app/theme/useTheme';
