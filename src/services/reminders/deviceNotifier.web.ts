export { createRecordingNotifier as openDeviceNotifier } from '../local/recordingNotifier';
