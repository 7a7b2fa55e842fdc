import { defineMessages } from '@/lib/i18n/messages';

export const noteMessages = defineMessages({
  en: {
    untitled: 'Untitled note',
    tileCaption: (count: number): string => (count === 1 ? 'note' : 'notes'),
    trashed: (title: string) => `Moved to the trash: ${title}`,
    restored: (title: string) => `Restored: ${title}`,
    reverted: 'The note is as it was when you opened it.',
    refused: (limit: number) =>
      `Nothing was added: the text would pass ${limit.toLocaleString('en')} characters. Paste it in parts, into separate notes.`,
  },
  tr: {
    untitled: 'Başlıksız not',
    tileCaption: () => 'kayıtlı not',
    trashed: (title) => `Çöp kutusuna taşındı: ${title}`,
    restored: (title) => `Geri yüklendi: ${title}`,
    reverted: 'Not, açtığınız andaki hâline döndürüldü.',
    refused: (limit) =>
      `Metin ${limit.toLocaleString('tr')} karakteri aşacağı için eklenmedi. Parçalara bölüp ayrı notlara yapıştırın.`,
  },
});
