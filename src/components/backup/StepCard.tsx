import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useLocale, useTexts } from '@/components/hooks/context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Progress } from '@/components/ui/Progress';
import { backups } from '@/data/services/backups';
import type { Step } from '@/data/services/backups/steps';
import type { State } from '@/data/storage/store';
import { describeError } from '@/lib/describeError';
import { announce } from '@/lib/platform/accessibility';

import { describeFault } from './describeFault';
import { backupMessages, faultMessages } from './messages';
import { RestorePreview } from './RestorePreview';

interface ReportProps {
  title: string;
  lines?: string[];
  warns?: boolean;
  children?: ReactNode;
  testID: string;
}

function Report({ title, lines = [], warns, children, testID }: ReportProps): ReactNode {
  const spoken = [title, ...lines].join('\n');
  useEffect(() => announce(spoken), [spoken]);
  return (
    <Card testID={testID}>
      <View role={warns ? 'alert' : 'status'} aria-live="polite">
        <AppText variant="subheading" tone={warns ? 'olive' : 'text'}>
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} tone="textSecond">
            {line}
          </AppText>
        ))}
      </View>
      {children}
    </Card>
  );
}

export function StepCard({ step, salvaged }: { step: Step; salvaged?: State }): ReactNode {
  const t = useTexts(backupMessages);
  const faults = useTexts(faultMessages);
  const { language } = useLocale();
  switch (step.name) {
    case 'idle':
      return null;
    case 'working':
      return (
        <Report title={t.working[step.task]} testID="backup-working">
          {step.task === 'check' && <Progress label={t.working.check} fraction={step.fraction ?? 0} />}
        </Report>
      );
    case 'preview':
      return <RestorePreview backup={step.backup} salvaged={salvaged} />;
    case 'refused': {
      const lines = [describeFault(step.fault, language), t.unchanged];
      return <Report title={faults.title} lines={lines} warns testID="restore-refused" />;
    }
    case 'failed': {
      const cause = describeError(step.error, language);
      const lines = step.task === 'erase' ? [cause] : [cause, t.unchanged];
      return <Report title={t.failed[step.task]} lines={lines} warns testID="backup-failed" />;
    }
    case 'tooLarge':
      return <Report title={t.failed.create} lines={[t.tooLarge]} warns testID="backup-failed" />;
    case 'created':
      return <Report title={t.created} lines={[t.createdHint]} testID="backup-created" />;
    case 'erased':
      return <Report title={t.erased} testID="erase-done" />;
    case 'restored': {
      const { safetyCopy, count } = step;
      return (
        <Report title={t.restored} lines={[t.restoredCount(count)]} testID="restore-done">
          {safetyCopy && (
            <Button
              kind="secondary"
              label={t.undoRestore}
              onPress={() => backups.previewCopy(safetyCopy)}
              testID="restore-undo"
            />
          )}
        </Report>
      );
    }
  }
}

/** While one of these shows, it is all there is to do. */
export const fillsScreen = ({ name }: Step): boolean => name === 'working' || name === 'preview';
