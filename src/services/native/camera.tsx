import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary image. Call it only after `onReady`. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves with whether the permission is granted, without asking for it. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function NativeViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (cameraView.current === null) throw new Error('takePhoto requires a mounted CameraView');
      return (await cameraView.current.takePictureAsync({ shutterSound: false })).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraView}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
};
