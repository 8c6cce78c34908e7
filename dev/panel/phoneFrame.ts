import type {DeviceControls} from '../standIns/deviceControls';

const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;

/** Undefined while the app is loading. */
export function getDeviceControls(): DeviceControls | undefined {
  return phoneFrame.contentWindow?.deviceControls;
}

export function restartApp(): Promise<void> {
  return new Promise(resolve => {
    phoneFrame.addEventListener('load', () => resolve(), {once: true});
    phoneFrame.src = './phone.html';
  });
}
