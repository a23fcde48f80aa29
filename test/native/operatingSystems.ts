import { Platform } from 'react-native';

type OperatingSystem = 'ios' | 'android';

/** Declares tests that run with `Platform.OS` set to `os`, whichever Jest preset is active. */
export function describeOn(os: OperatingSystem, declareTests: () => void): void {
  describe(`on ${os}`, () => {
    const presetOs = Platform.OS;
    beforeEach(() => void Object.assign(Platform, { OS: os }));
    afterEach(() => void Object.assign(Platform, { OS: presetOs }));
    declareTests();
  });
}

export function describeOnBothSystems(declareTests: () => void): void {
  describeOn('ios', declareTests);
  describeOn('android', declareTests);
}
