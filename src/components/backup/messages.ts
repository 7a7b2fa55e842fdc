import { type FileFault, SIZE_LIMIT_MB } from '@/data/storage/backup/format';
import { defineMessages, plural } from '@/lib/i18n/messages';

export const backupMessages = defineMessages({
  en: {
    title: 'Backup and restore',
    subtitle: 'Your data is on this device and nowhere else.',
    backup: 'Backup',
    backupHint:
      'A backup file is how you move to a new phone, and your only copy if this one is lost. It is not encrypted, so keep it somewhere private.',
    lastBackup: (when: string) => `Last backup: ${when}`,
    noBackup: 'No backup has been made yet.',
    suggestion: 'It has been a month or more without a backup. This may be a good moment for one.',
    create: 'Create backup',
    restore: 'Restore',
    restoreHint: 'You see what a file holds before anything is replaced.',
    chooseFile: 'Restore from a file',
    copies: 'Automatic backups',
    copiesHint: 'The last four weeks, and copies made before a restore. They stay on this device.',
    noCopies: 'None yet. The first is made within a day of your first record.',
    shareCopy: (name: string) => `Save as a file: ${name}`,
    copyKinds: { weekly: 'Weekly backup', safety: 'Before a restore' },
    erase: 'Erase all data',
    eraseQuestion: 'Erase all data?',
    eraseHint:
      'Every record, your preferences and the automatic backups are removed from this device. This cannot be undone. The app lock and Premium stay.',
    working: {
      create: 'Creating the backup…',
      check: 'Checking the file…',
      restore: 'Restoring…',
      erase: 'Erasing…',
    },
    failed: {
      create: 'The backup could not be created',
      check: 'The file could not be read',
      restore: 'The backup could not be restored',
      erase: 'Not everything could be erased',
    },
    tooLarge: `It would be over ${SIZE_LIMIT_MB} MB, too large to restore. Delete some long notes first.`,
    unchanged: 'Your data is unchanged.',
    created: 'The backup file was created',
    createdHint: 'Check that you saved it somewhere other than this device.',
    erased: 'All data was erased',
    previewTitle: 'Restore this backup?',
    madeAt: (when: string) => `Made: ${when}`,
    inBackup: 'Backup',
    present: 'Now',
    trash: 'Notes in the trash',
    total: 'Total',
    counts: (label: string, inBackup: number, present: number) =>
      `${label}: ${inBackup} in the backup, ${present} now`,
    previewHint: 'It replaces everything in the app. A copy of what is here now is kept, so you can go back.',
    recoveryHint:
      'It replaces everything in the app. What can be read is kept as a copy. What cannot be read is given up for good.',
    confirm: 'Replace my data',
    restored: 'The backup was restored',
    restoredCount: (count: number) => `The app now holds ${plural(count, 'item')}.`,
    undoRestore: 'Undo the restore',
  },
  tr: {
    title: 'Yedekleme ve geri yükleme',
    subtitle: 'Verileriniz yalnızca bu cihazda saklanır.',
    backup: 'Yedekleme',
    backupHint:
      'Telefonunuz değişir ya da kaybolursa verilerinize yalnızca yedek dosyasıyla ulaşabilirsiniz. Dosya şifreli değildir; güvenli bir yerde saklayın.',
    lastBackup: (when) => `Son yedek: ${when}`,
    noBackup: 'Henüz yedek alınmadı.',
    suggestion: 'En az bir aydır yedek alınmadı. Yeni bir yedek almanız iyi olur.',
    create: 'Yedek oluştur',
    restore: 'Geri yükleme',
    restoreHint: 'Geri yüklemeden önce dosyanın içeriğini görürsünüz.',
    chooseFile: 'Dosyadan geri yükle',
    copies: 'Otomatik yedekler',
    copiesHint:
      'Son dört haftanın yedekleri ve geri yüklemeden önce alınan kopyalar. Yalnızca bu cihazda saklanır.',
    noCopies: 'Henüz yok. İlk yedek, ilk kaydınızdan sonra bir gün içinde alınır.',
    shareCopy: (name) => `Dosya olarak kaydet: ${name}`,
    copyKinds: { weekly: 'Haftalık yedek', safety: 'Geri yüklemeden önce' },
    erase: 'Tüm verileri sil',
    eraseQuestion: 'Tüm veriler silinsin mi?',
    eraseHint:
      'Tüm kayıtlarınız, ayarlarınız ve otomatik yedekleriniz bu cihazdan silinir. Bu işlem geri alınamaz. Uygulama kilidi ve Premium korunur.',
    working: {
      create: 'Yedek oluşturuluyor…',
      check: 'Dosya inceleniyor…',
      restore: 'Geri yükleniyor…',
      erase: 'Siliniyor…',
    },
    failed: {
      create: 'Yedek oluşturulamadı',
      check: 'Dosya okunamadı',
      restore: 'Yedek geri yüklenemedi',
      erase: 'Verilerin tamamı silinemedi',
    },
    tooLarge: `Yedek ${SIZE_LIMIT_MB} MB’ı aşacağı için geri yüklenemez. Önce uzun notlardan bazılarını silin.`,
    unchanged: 'Verileriniz değişmedi.',
    created: 'Yedek dosyası oluşturuldu',
    createdHint: 'Dosyayı bu cihazın dışında bir yere kaydettiğinizden emin olun.',
    erased: 'Tüm veriler silindi',
    previewTitle: 'Bu yedek geri yüklensin mi?',
    madeAt: (when) => `Yedeğin tarihi: ${when}`,
    inBackup: 'Yedekte',
    present: 'Şu an',
    trash: 'Çöp kutusundaki notlar',
    total: 'Toplam',
    counts: (label, inBackup, present) => `${label}: yedekte ${inBackup}, şu an ${present}`,
    previewHint:
      'Yedek, uygulamadaki her şeyin yerini alır. Geri dönebilmeniz için şimdiki verilerinizin bir kopyası saklanır.',
    recoveryHint:
      'Yedek, uygulamadaki her şeyin yerini alır. Okunabilen kayıtların bir kopyası saklanır; okunamayanlar kalıcı olarak silinir.',
    confirm: 'Geri yükle',
    restored: 'Yedek geri yüklendi',
    restoredCount: (count) => `Uygulamada şimdi ${count} kayıt var.`,
    undoRestore: 'Önceki verilere dön',
  },
});

export const faultMessages = defineMessages({
  en: {
    title: 'Not a valid backup',
    file: {
      tooLarge: `The file is larger than ${SIZE_LIMIT_MB} MB.`,
      empty: 'The file is empty.',
      encoding:
        'The file is not UTF-8 text, or has an unreadable character. If you edited it, save it again as UTF-8.',
      cutOff: 'The file is cut off or damaged: it is not complete, valid JSON.',
      notJson: 'The file is not a JSON file.',
      otherFormat: 'The file was not made by this app.',
      newer: 'The file was made by a newer version of the app. Update the app first.',
      header: 'The file’s version or date is missing or not possible.',
      noData: 'The file holds no data.',
    } satisfies Record<FileFault, string>,
    settings: 'Settings',
    item: (section: string, position: number) => `${section}, item ${position}`,
    notAList: 'This is not a list.',
    notARecord: 'This is not a record.',
    notADate: 'Use a real date, written like 2027-03-01 or 2027-03-01T09:00.',
    duplicate: 'It is a duplicate of an earlier item.',
  },
  tr: {
    title: 'Geçerli bir yedek değil',
    file: {
      tooLarge: `Dosya ${SIZE_LIMIT_MB} MB’tan büyük.`,
      empty: 'Dosya boş.',
      encoding:
        'Dosya UTF-8 biçiminde değil ya da okunamayan bir karakter içeriyor. Düzenlediyseniz UTF-8 olarak yeniden kaydedin.',
      cutOff: 'Dosya yarım kalmış ya da bozulmuş; eksiksiz ve geçerli bir JSON değil.',
      notJson: 'Bu bir JSON dosyası değil.',
      otherFormat: 'Dosya bu uygulamayla oluşturulmamış.',
      newer: 'Dosya uygulamanın daha yeni bir sürümüyle oluşturulmuş. Önce uygulamayı güncelleyin.',
      header: 'Dosyanın sürümü ya da tarihi eksik veya geçersiz.',
      noData: 'Dosyada veri yok.',
    },
    settings: 'Ayarlar',
    item: (section, position) => `${section}, ${position}. kayıt`,
    notAList: 'Bu bir liste değil.',
    notARecord: 'Bu bir kayıt değil.',
    notADate: '2027-03-01 ya da 2027-03-01T09:00 biçiminde, gerçek bir tarih olmalı.',
    duplicate: 'Önceki bir kaydın tekrarı.',
  },
});

export const storageMessages = defineMessages({
  en: {
    unsaved:
      'Your latest changes are not stored yet. Keep the app open, and free some space if the device is full.',
    otherTab: 'Open in another tab',
    otherTabHint:
      'To keep your data safe, the app runs in one tab at a time. Close the other, and it opens here.',
    newer: 'Update the app',
    newerHint:
      'Your data was stored by a newer version of the app. It is untouched, and opens once you update.',
    unreadable: 'Your data could not be read',
    unreadableHint:
      'Nothing has been changed or deleted. Trying again often helps, and so can restarting the device.',
    otherWays: 'Other ways to recover',
    notConfirmed: 'These open once you have confirmed that this device is yours.',
    readable: 'What can be read',
    readableCount: (count: number) => `${plural(count, 'item')} can still be read.`,
    damaged: (names: string) => `Records are missing from: ${names}. A backup may still have them.`,
    exportReadable: 'Export them',
    keepReadable: 'Continue with these',
    startEmpty: 'Start empty',
  },
  tr: {
    unsaved: 'Son değişiklikleriniz henüz kaydedilemedi. Uygulamayı açık tutun; cihaz doluysa yer açın.',
    otherTab: 'Başka bir sekmede açık',
    otherTabHint:
      'Verilerinizi korumak için uygulama aynı anda yalnızca bir sekmede çalışır. Diğerini kapattığınızda burada açılır.',
    newer: 'Uygulamayı güncelleyin',
    newerHint:
      'Kayıtlarınız uygulamanın daha yeni bir sürümüyle oluşturulmuş. Verilerinize dokunulmadı; uygulamayı güncellediğinizde açılacak.',
    unreadable: 'Verileriniz okunamadı',
    unreadableHint:
      'Hiçbir şey değiştirilmedi ya da silinmedi. Tekrar denemek veya cihazı yeniden başlatmak çoğu zaman işe yarar.',
    otherWays: 'Diğer kurtarma yolları',
    notConfirmed: 'Bu seçenekler, cihazın size ait olduğunu doğruladığınızda açılır.',
    readable: 'Okunabilen kayıtlar',
    readableCount: (count) => `${count} kayıt hâlâ okunabiliyor.`,
    damaged: (names) => `Kayıtları eksik olan bölümler: ${names}. Bu kayıtlar bir yedekte bulunabilir.`,
    exportReadable: 'Dışa aktar',
    keepReadable: 'Bunlarla devam et',
    startEmpty: 'Sıfırdan başla',
  },
});
