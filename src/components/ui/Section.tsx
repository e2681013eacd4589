import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export function Separator(): ReactNode {
  return <View className="ml-4 h-px bg-separator/70" />;
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card whose children are divided by separators. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? (
        <Text
          role="heading"
          variant="footnote"
          weight="semibold"
          color="secondary"
          className="px-1"
        >
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="secondary" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
