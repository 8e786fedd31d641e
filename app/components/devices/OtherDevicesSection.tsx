import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection} from '@veduta/app/components/content';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {toDeviceDate} from '@veduta/app/utils/calendar';
import type {OtherDevice} from '@veduta/domain/device';

function DeviceRow({device: {createdAt, lastUsedAt}}: {device: OtherDevice}): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  const formatDay = (time: string) => formatDate(toDeviceDate(new Date(time)), 'full');
  const title = lastUsedAt
    ? intl.formatMessage({defaultMessage: 'Last used {date}', description: 'When another phone last contacted the server'}, {date: formatDay(lastUsedAt)})
    : intl.formatMessage({defaultMessage: 'Last use unknown', description: 'Shown for another phone in place of when it was last used'});
  const subtitle = intl.formatMessage({defaultMessage: 'Set up {date}', description: 'When the app was first opened on another phone'}, {date: formatDay(createdAt)});
  return <ListRow icon="phone-portrait-outline" title={title} subtitle={subtitle} />;
}

interface OtherDevicesSectionProps {
  devices: OtherDevice[];
}

export function OtherDevicesSection({devices}: OtherDevicesSectionProps): ReactElement | null {
  const intl = useIntl();
  if (devices.length === 0) {
    return null;
  }
  const title = intl.formatMessage(
    {defaultMessage: '{count, plural, one {Your other phone} other {Your other phones}}', description: 'Heading of the list of phones that use the same credits'},
    {count: devices.length},
  );
  return (
    <ListSection title={title}>
      {devices.map(device => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </ListSection>
  );
}
