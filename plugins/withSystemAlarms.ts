import { type ConfigPlugin, IOSConfig, withMainApplication } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

const WHEN_UNLOCKED = 'expo.modules.systemalarms.FirstUnlock.whenUnlocked(this)';
const START_UP = /(?<=super\.onCreate\(\)\n)[\s\S]*?\.onApplicationCreate\(this\)\n/;

/** An alarm can start the app before the first unlock, when React Native's files are still encrypted. */
const withStartUpAfterUnlock: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(WHEN_UNLOCKED)) return mod;
    if (!START_UP.test(contents))
      throw new Error('MainApplication.onCreate has changed. Update this plugin.');
    mod.modResults.contents = contents.replace(
      START_UP,
      (lines) => `    ${WHEN_UNLOCKED} {\n${lines.replace(/^(?=.)/gm, '  ')}    }\n`,
    );
    return mod;
  });

const withAlarmIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'AlarmIntents.swift',
    contents: fs.readFileSync(
      path.join(config._internal?.projectRoot, 'modules/system-alarms/ios-app/AlarmIntents.swift'),
      'utf8',
    ),
    overwrite: true,
  });

/** The parts of modules/system-alarms that must live in the app's own targets. */
const withSystemAlarms: ConfigPlugin = (config) => withAlarmIntents(withStartUpAfterUnlock(config));

export default withSystemAlarms;
