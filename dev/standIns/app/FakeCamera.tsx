import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Camera, ViewfinderProps } from '../../../src/services/native/camera';
import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

function FakeViewfinder({ camera, ref, onReady }: ViewfinderProps & { camera: FakeCamera }): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
  useEffect(() => onReady(), [onReady]);
  if (camera.sceneUri === undefined) return <View />;
  return <Image source={{ uri: camera.sceneUri }} style={StyleSheet.absoluteFill} />;
}

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  /** The image that the viewfinder shows. */
  sceneUri: string | undefined;
  /** Returns the bytes of the next photo. A test or the preview sets it. */
  createPhoto: () => Promise<Uint8Array> = () => Promise.reject(new Error('createPhoto is not set'));

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  hasPermission = (): Promise<boolean> => Promise.resolve(this.isPermissionGranted);
  requestPermission = this.hasPermission;
  Viewfinder = (props: ViewfinderProps): ReactElement => <FakeViewfinder {...props} camera={this} />;

  async takePhoto(): Promise<string> {
    return this.temporaryFiles.writeFile('photo.jpeg', await this.createPhoto());
  }
}
