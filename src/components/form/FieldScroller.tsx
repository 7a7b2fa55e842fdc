import { createContext, type ReactNode, type RefCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/components/ui/layout';
import { space } from '@/theme/tokens';

/** The ref that a field wears while it shows an error. */
export const FaultContext = createContext<RefCallback<View> | undefined>(undefined);

/** Scrolls a sheet's fields. After each refused save, it brings a faulty one into view. */
export function FieldScroller({ refusals, children }: { refusals: number; children: ReactNode }): ReactNode {
  const layout = useLayout();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const faults = useRef(new Set<View | null>());
  const markFault: RefCallback<View> = (field) => {
    faults.current.add(field);
    return () => void faults.current.delete(field);
  };

  useEffect(() => {
    const [first] = faults.current;
    if (refusals === 0 || !content.current) return;
    first?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - space.md }));
  }, [refusals]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View ref={content} collapsable={false} style={[layout.column, layout.stack, layout.scrollEnds]}>
        <FaultContext value={markFault}>{children}</FaultContext>
      </View>
    </ScrollView>
  );
}
