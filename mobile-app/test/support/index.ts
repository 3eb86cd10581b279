export * from '../server/fixtures';
export { DEVICE_POSITION } from './FakePhone';
export * from './serverActions';
export * from './testApp';
export * from './userActions';
