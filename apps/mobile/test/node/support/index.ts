export { App, openApp, signedInApp } from './app';
export { Disk, DISK_BYTES, READABLE_BYTES } from './disk';
export { FakeDevice } from './fakeDevice';
export * from './link';
export { Phone, runReadyWork, type PhoneOptions } from './phone';
export { smallPhoto, workOn } from './work';
