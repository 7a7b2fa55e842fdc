import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { glyphs } from '@/components/ui/glyphs';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { careModule } from '@/data/modules/care';
import { describeDue } from '@/data/modules/care/due';
import { subjectEditor, subjectPage } from '@/data/modules/care/links';
import { careMessages } from '@/data/modules/care/messages';
import type { CareSubject } from '@/data/modules/care/schema';
import { actionName } from '@/data/modules/care/tasks';
import { useStore } from '@/data/storage/store';
import { caption } from '@/lib/i18n/messages';

import { useDueTasks } from './useDueTasks';

function SubjectRow({ subject }: { subject: CareSubject }): ReactNode {
  const t = useTexts(careMessages);
  const context = useModuleContext();
  const [next] = useDueTasks(subject);
  return (
    <Row
      icon={glyphs[subject.kind]}
      title={subject.name}
      caption={
        next
          ? caption(actionName(next.task.action, context.locale.language), describeDue(next, context))
          : t.noTasks
      }
      captionTone={next?.isOverdue ? 'olive' : undefined}
      onPress={() => router.push(subjectPage(subject.id))}
      testID="subject-row"
    />
  );
}

export function CareScreen(): ReactNode {
  const t = useTexts(careMessages);
  return (
    <ListScreen
      title={useTexts(careModule.title)}
      rows={useStore((state) => state.careSubjects)}
      renderRow={(subject) => <SubjectRow subject={subject} />}
      empty={{ icon: glyphs.pet, title: t.noSubjects, hint: t.noSubjectsHint }}
      onAdd={() => router.push(subjectEditor())}
    />
  );
}
