name: Android APK

on: workflow_dispatch

permissions:
  contents: read

defaults:
  run:
    shell: bash

jobs:
  apk:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    env:
      APP_ID: ${{ vars.APP_ID }}
      BUILD_NUMBER: ${{ github.run_number }}
      PREMIUM_PRODUCT_ID: ${{ vars.PREMIUM_PRODUCT_ID }}
      PLAY_LICENSE_KEY: ${{ vars.PLAY_LICENSE_KEY }}
      APK: android/app/build/outputs/apk/release/app-release.apk
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      # The NDK, Gradle's caches and the C++ builds can fill a standard runner's disk.
      - run: sudo rm -rf /usr/share/dotnet /usr/share/swift /usr/local/.ghcup
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - name: Build for Arm phones
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
      - uses: actions/upload-artifact@v6
        with:
          name: daily-life-organizer-apk
          path: ${{ env.APK }}
          if-no-files-found: error
      - name: Test the alarm rules
        working-directory: android
        run: ./gradlew :system-alarms:testDebugUnitTest
      # Only a real build shows what the Maven libraries add. AndroidX adds one that is private to the app.
      - name: Compare the permissions with the list
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions "$APK" \
            | awk '!/DYNAMIC_RECEIVER_NOT_EXPORTED/ { print $1 }' | tr -d "'" | LC_ALL=C sort -u > requested.txt
          jq -r '.needed | keys[]' plugins/android-permissions.json | diff - requested.txt
