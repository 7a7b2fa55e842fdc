import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useModuleContext, useTexts } from '@/components/hooks/context';
import { MarkedText } from '@/components/search/MarkedText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { togglePin, trashNote } from '@/data/modules/notes/actions';
import { progressOf } from '@/data/modules/notes/checklist';
import { entryOf } from '@/data/modules/notes/list';
import { noteMessages } from '@/data/modules/notes/messages';
import type { Note } from '@/data/modules/notes/schema';
import { snippetOf } from '@/data/search/find';
import { formatRelativeDay, formatTime } from '@/lib/dates/format';
import { localDay, localTime } from '@/lib/dates/wallClock';
import { commonMessages } from '@/lib/i18n/common';
import type { Words } from '@/lib/text/match';
import { themedStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

import { remindOfNote, shareNote } from './commands';
import { notesMessages } from './messages';
import type { SwipeAction } from './SwipeAction';
import { SwipeRow } from './SwipeRow';

function Details({ note }: { note: Note }): ReactNode {
  const styles = useStyles();
  const t = useTexts(notesMessages);
  const { today, locale } = useModuleContext();
  const edited = new Date(note.updatedAt);
  const day = localDay(edited);
  const { done, total } = progressOf(note.body);
  const tone = done === total ? 'blue' : 'textThird';
  return (
    <View style={styles.details}>
      <AppText variant="caption" tone="textThird" style={styles.date}>
        {day === today ? formatTime(localTime(edited), locale) : formatRelativeDay(day, today, locale)}
      </AppText>
      {total > 0 && (
        <View role="img" aria-label={t.progress(done, total)} style={styles.details} testID="note-progress">
          <Icon icon={ListChecks} tone={tone} size={size.smallIcon} />
          <AppText variant="caption" tone={tone}>{`${done}/${total}`}</AppText>
        </View>
      )}
    </View>
  );
}

export function NoteRow({ note, words }: { note: Note; words: Words }): ReactNode {
  const styles = useStyles();
  const t = useTexts(notesMessages);
  const common = useTexts(commonMessages);
  const { untitled } = useTexts(noteMessages);
  const entry = entryOf(note);
  const title = entry.title || untitled;
  const preview = snippetOf(entry, words);

  const pin: SwipeAction = {
    label: note.pinned ? t.unpin : t.pin,
    icon: note.pinned ? PinOff : Pin,
    tone: 'blue',
    run: () => togglePin(note.id),
  };
  const trash: SwipeAction = {
    label: common.delete,
    icon: Trash2,
    tone: 'olive',
    run: () => trashNote(note),
  };
  const chooseAction = async (): Promise<void> => {
    const options = [
      { value: pin.run, label: pin.label, icon: pin.icon },
      { value: () => remindOfNote(note.id), label: t.remindMe, icon: BellPlus },
      { value: () => shareNote(note), label: t.share, icon: Share2 },
      { value: trash.run, label: trash.label, icon: trash.icon, warns: true },
    ];
    (await ask({ title, options }))?.();
  };

  return (
    <SwipeRow leading={pin} trailing={trash}>
      <View style={styles.row} testID="note-row">
        <Touchable feedback="dim" onPress={() => router.push(entry.href)} style={styles.main}>
          <AppText variant="subheading" numberOfLines={words.length > 0 ? undefined : 2}>
            <MarkedText text={title} words={words} emphasis="underline" />
          </AppText>
          {preview ? (
            <AppText variant="caption" tone="textSecond" numberOfLines={words.length > 0 ? 2 : 1}>
              <MarkedText text={preview} words={words} />
            </AppText>
          ) : null}
          <Details note={note} />
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={t.actionsFor(title)}
          tone="textThird"
          onPress={chooseAction}
          testID="note-actions"
        />
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles(({ gutter }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: gutter, paddingRight: space.sm },
  main: { flex: 1, paddingVertical: space.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  date: { marginRight: space.sm },
}));
