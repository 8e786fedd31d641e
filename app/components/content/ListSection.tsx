import {Children, Fragment, isValidElement, type ReactElement} from 'react';

import {Section, type SectionProps} from '@veduta/app/components/content/Section';
import {Separator} from '@veduta/app/components/core';

/** A `Section` of rows, with a separator between each two. */
export function ListSection({children, ...sectionProps}: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section gap={0} paddingY={0} paddingTop={sectionProps.title === undefined ? 0 : 12} {...sectionProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Section>
  );
}
