import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '../theme/tokens';

export function Card({ raised = false, padded = true, onPress, className = '', ...viewProps }) {
  const classes = `rounded-card bg-surface ${padded ? 'p-4' : ''} ${className}`;
  const shadow = raised ? shadows.raised : shadows.card;
  if (!onPress) return <View className={classes} style={shadow} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-80`}
      style={shadow}
      {...viewProps}
    />
  );
}

export function Divider({ className = '' }) {
  return <View className={`h-px bg-border ${className}`} />;
}

/** Renders its children with a divider between each two. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function RowGroup({ className = '', children, ...cardProps }) {
  return (
    <Card padded={false} className={`px-4 py-0.5 ${className}`} {...cardProps}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** One item of a virtualised list. Consecutive items look like one RowGroup. */
export function GroupedItem({ isFirst, isLast, children }) {
  const top = isFirst ? 'rounded-t-card pt-0.5' : '';
  const bottom = isLast ? 'mb-2.5 rounded-b-card pb-0.5' : '';
  return (
    <View className={`bg-surface px-4 ${top} ${bottom}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
