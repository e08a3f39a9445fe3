import { FakeFileStore } from '../../dev/standIns/app/FakeFileStore';

export class InterruptionError extends Error {}

/** Acts as if the process were killed: after `remainingStepCount` steps, nothing more reaches the disk. */
export class InterruptibleFileStore extends FakeFileStore {
  remainingStepCount = Infinity;

  writeFile(path, bytes) {
    this.beginStep();
    super.writeFile(path, bytes.slice(0, bytes.length / 2));
    this.beginStep();
    super.writeFile(path, bytes);
  }

  /** expo-file-system deletes an existing target before it renames. */
  moveFile(sourcePath, targetPath) {
    if (this.files.has(targetPath)) this.deleteFile(targetPath);
    this.beginStep();
    super.moveFile(sourcePath, targetPath);
  }

  /** `deleteDirectory` calls this for each file. */
  deleteFile(path) {
    this.beginStep();
    super.deleteFile(path);
  }

  private beginStep() {
    if (this.remainingStepCount === 0) throw new InterruptionError();
    this.remainingStepCount -= 1;
  }
}
