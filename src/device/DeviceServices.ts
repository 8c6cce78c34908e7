import type {AxiosAdapter} from 'axios';
import type {ComponentType, ReactNode, Ref} from 'react';

export type Unsubscribe = () => void;

interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

/** The phone's own settings. Intl cannot report them, because its polyfills answer "en" and UTC. */
export interface SystemLocale {
  /** Such as "en-GB". */
  languageTag: string;
  /** An IANA name, such as "Europe/London". */
  timeZone: string;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Every call can reject, for example on a full disk. `setMany` writes all entries or none. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Reports the current state and every change. A hint only: a Wi-Fi portal counts as connected. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface Haptics {
  playFeedback(type: 'tick' | 'success' | 'error'): void;
}

export interface Permissions {
  /** Asks if the system still allows asking, and resolves to whether access is granted. */
  requestCamera(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface PhotoCameraHandle {
  /** Saves an upright JPEG of at most 1600 px as `photoId` in PhotoFiles. */
  takePhoto(photoId: string): Promise<void>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  /** Called when the phone has no camera or cannot start it. */
  onUnavailable: () => void;
}

export interface BarcodeScannerProps {
  /** Called at most once per mount. UPC-E is expanded to UPC-A. */
  onScan: (barcode: string) => void;
  onUnavailable: () => void;
}

/** Both views fill their parent, and must be mounted only once camera access is granted. */
export interface Camera {
  PhotoCamera: ComponentType<PhotoCameraProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}

/** A file on the server. `headers` hold the bearer token. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

export interface PhotoFiles {
  /** The source of an Image for a photo that was taken on this phone. */
  getPhotoUri(photoId: string): string;
  /** Resolves to a multipart body whose `file` part is the photo, or null if the file is gone. */
  createUploadForm(photoId: string): Promise<FormData | null>;
  listPhotoIds(): Promise<string[]>;
  deletePhoto(photoId: string): Promise<void>;
  /** Resolves to the source of an Image for an uploaded photo, which is cached. */
  downloadPhoto(photoId: string, file: RemoteFile): Promise<string>;
}

export interface PickedFile {
  name: string;
  byteCount: number | null;
  /** Returns a multipart body whose `file` part is this file. */
  createUploadForm(): FormData;
}

export interface Sharing {
  /** Resolves to a CSV or XLSX file, or null if the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Streams a CSV file to disk and opens the share sheet. Rejects if the download fails. */
  shareCsv(fileName: string, file: RemoteFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  pin: Coordinates;
  /** Makes the pin draggable. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface Location {
  /** Resolves to null if access is denied, and rejects if there is no fix in time. */
  getPosition(): Promise<Coordinates | null>;
  /** Fills its parent. Null on an Android build without a Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
}

export interface PushMessage {
  /** Showing a message again with the same id replaces the earlier banner. */
  id: string;
  title: string;
  body: string;
  machineId: string | null;
  visitId: string | null;
}

export interface PushGateway {
  /** Asks for permission and resolves to this installation's push token, or null if denied. */
  register(): Promise<string | null>;
  showMessage(message: PushMessage): Promise<void>;
  /** Reports each message that the user taps, including the one that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface BackgroundFetch {
  /** Lets the system run `task` periodically while the app is in the background or closed. */
  registerTask(task: () => Promise<void>): void;
}

/** Everything that touches the device. The entry point hands the implementations to the app. */
export interface DeviceServices {
  backgroundFetch: BackgroundFetch;
  camera: Camera;
  clock: Clock;
  deepLinks: DeepLinks;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  location: Location;
  network: Network;
  permissions: Permissions;
  photoFiles: PhotoFiles;
  pushGateway: PushGateway;
  sharing: Sharing;
  /** Holds the token of a session that has ended on the phone but not yet on the server. */
  signedOutTokenStorage: TokenStorage;
  systemLocale: SystemLocale;
  tokenStorage: TokenStorage;
  SafeAreaProvider: ComponentType<{children: ReactNode}>;
}
