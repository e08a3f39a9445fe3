import { FakeFileStore } from '../../dev/standIns/app/FakeFileStore';

export class InterruptionError extends Error {}

/** Acts as if the process were killed: after `remainingStepCount` steps, nothing more reaches the disk. */
export class InterruptibleFileStore extends FakeFileStore {
  remainingStepCount = Infinity;

  writeFile(path, bytes) {
    this.beginStep();
    super.writeFile(path, bytes);
  }

  createFile(path) {
    this.beginStep();
    return super.createFile(path);
  }

  /** Every write calls this. The cuts fall inside a journal frame's header and inside its entry. */
  appendBytes(path, bytes) {
    const middle = Math.floor(bytes.length / 2);
    for (const part of [bytes.slice(0, 3), bytes.slice(3, middle), bytes.slice(middle)]) {
      this.beginStep();
      super.appendBytes(path, part);
    }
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
