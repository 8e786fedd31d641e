import type {ReactElement} from 'react';

import {SEVERITY_STYLES} from '@veduta/app/components/alerts/severityStyles';
import {Icon, Row} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import type {AlertSeverity} from '@veduta/domain/weather/snapshot';

export function CityAlertTag({severity, text}: {severity: AlertSeverity; text: string}): ReactElement {
  const {accent, background} = SEVERITY_STYLES[severity];
  return (
    <Row gap={4} paddingX={6} paddingY={2} radius="tag" background={background} style={{alignSelf: 'flex-start', maxWidth: '100%', marginTop: 2}}>
      <Icon name="warning" color={accent} size={12} />
      <CaptionText color={accent} weight="bold" style={{flexShrink: 1}}>
        {text}
      </CaptionText>
    </Row>
  );
}
