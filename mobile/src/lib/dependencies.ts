import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { ErrorSource, SignInResult } from '@/lib/api/generated/types.gen';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** The tokens that the server has yet to revoke. They are never sent for anything else. */
  readSignedOutTokens: () => Promise<string[]>;
  writeSignedOutTokens: (tokens: string[]) => Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resolves to whether access is granted. */
  requestPermission: (source: PhotoSource) => Promise<boolean>;
  /** Resolves to the temporary URIs of resized JPEG files; empty when the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  /** The result of a `pickPhotos` call during which Android destroyed the app; otherwise empty. */
  recoverPhotos: () => Promise<string[]>;
}

/** Picked photos, addressed by file name because iOS moves the app's directory on an update. */
export interface PhotoStorage {
  saveFile: (fileName: string, temporaryUri: string) => Promise<void>;
  getFileUri: (fileName: string) => string;
  listFileNames: () => string[];
  deleteFile: (fileName: string) => void;
  /** Builds the multipart body of `POST /media`. */
  buildUploadBody: (fileName: string) => Promise<FormData>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export type UnhandledErrorListener = (
  error: unknown,
  source: ErrorSource,
  isFatal?: boolean,
) => Promise<void>;

/** What an entry point hands to `App`. */
export interface Dependencies {
  /** The API's origin, with no trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  openSystemSettings: () => Promise<void>;
  /** Sets the color scheme of the system's own views, such as scroll bars and text menus. */
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
  watchUnhandledErrors: (listener: UnhandledErrorListener) => void;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** One banner, as wide as its parent. Only Home renders it. */
  AdSlot: ComponentType;
  /** Rendered under the email form of Sign-in. */
  SignInFooter?: ComponentType<{ onSignIn: (result: SignInResult) => Promise<void> }>;
}

let currentDependencies: Dependencies | undefined;

export function setDependencies(dependencies: Dependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): Dependencies {
  if (!currentDependencies) throw new Error('getDependencies was called before initializeApp');
  return currentDependencies;
}
