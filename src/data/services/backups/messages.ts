import { SIZE_LIMIT_MB } from '@/data/storage/backup/format';
import { defineMessages } from '@/lib/i18n/messages';

export const limitMessages = defineMessages({
  en: {
    tooLarge: `It would be over ${SIZE_LIMIT_MB} MB, too large to restore. Delete some long notes first.`,
  },
  tr: {
    tooLarge: `Yedek ${SIZE_LIMIT_MB} MB’ı aşacağı için geri yüklenemez. Önce uzun notlardan bazılarını silin.`,
  },
});
