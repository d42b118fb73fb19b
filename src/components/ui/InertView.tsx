import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

const InertContext = createContext(false);

/** The `tabIndex` of a control: -1 inside an inert view. */
export function useTabIndex(): -1 | undefined {
  return useContext(InertContext) ? -1 : undefined;
}

/** While `isInert`, keeps mounted content from screen readers and a hardware keyboard. */
export function InertView({
  isInert,
  ...viewProps
}: ViewProps & { isInert: boolean }) {
  const isParentInert = useContext(InertContext);
  return (
    <InertContext value={isInert || isParentInert}>
      {/* Flattening the view when `aria-hidden` changes would detach its native children. */}
      <View {...viewProps} collapsable={false} aria-hidden={isInert} />
    </InertContext>
  );
}
