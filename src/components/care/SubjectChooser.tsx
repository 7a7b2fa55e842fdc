import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/form/Sheet';
import { useTexts } from '@/components/hooks/context';
import { Button } from '@/components/ui/Button';
import { glyphs } from '@/components/ui/glyphs';
import { Row } from '@/components/ui/Row';
import { subjectEditor } from '@/data/modules/care/links';
import { careMessages } from '@/data/modules/care/messages';
import { useStore } from '@/data/storage/store';

/** The first step of a care task that was begun away from any pet or plant. */
export function SubjectChooser(): ReactNode {
  const t = useTexts(careMessages);
  const subjects = useStore((state) => state.careSubjects);
  const footer = (
    <Button
      kind="secondary"
      icon={Plus}
      label={t.addSubject}
      onPress={() => router.replace(subjectEditor())}
    />
  );
  return (
    <Sheet title={subjects.length > 0 ? t.chooseSubject : t.noSubjects} footer={footer}>
      <View>
        {subjects.map(({ id, kind, name }) => (
          <Row
            key={id}
            icon={glyphs[kind]}
            title={name}
            onPress={() => router.setParams({ subjectId: id })}
          />
        ))}
      </View>
    </Sheet>
  );
}
