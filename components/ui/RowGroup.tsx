import { Children, Fragment, type ReactElement, type ReactNode } from 'react';

import Card from './Card';
import Column from './Column';
import Divider from './Divider';
import GroupHeading from './GroupHeading';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

export default function RowGroup({ title, children }: RowGroupProps) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Column gap="sm">
      {title !== undefined && <GroupHeading title={title} />}
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
