const succeeding = () => jest.fn(() => Promise.resolve());

export const preventScreenCaptureAsync = succeeding();
export const allowScreenCaptureAsync = succeeding();
export const enableAppSwitcherProtectionAsync = succeeding();
export const disableAppSwitcherProtectionAsync = succeeding();
