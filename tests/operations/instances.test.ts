import {
  CreateMultipartUploadCommand,
  ListMultipartUploadsCommand,
  UploadPartCommand,
} from '@aws-sdk/client-s3';
import { CHANGES_EVENT, DAY_MS } from '@dosseh/domain';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, PASSWORD_CONFIRMATION, postPasswordSignIn } from '../support/accountFixtures';
import { createPdfBytes, uploadDocument } from '../support/documents';
import { TestReplica } from '../support/TestReplica';
import { ApiInstance, setUpService } from './ApiInstance';
import { destroyDatabase, runBackup, runRestore } from './backupFixtures';
import { DatabaseService, RedisService, SeaweedService } from './services';

/** Three parts of a multipart upload. */
const LARGE_FILE_BYTES = 11 * 1024 * 1024;

const seaweed = setUpService(new SeaweedService());

describe('with two instances', () => {
  const mysql = setUpService(new DatabaseService());
  const redis = setUpService(new RedisService());
  let bucket, first, second, owner, ownerOnSecond;

  beforeAll(async () => {
    bucket = await seaweed.createBucket('dosseh');
  });
  beforeEach(async () => {
    first = await ApiInstance.install(mysql, { ...redis.settings, ...bucket.settings });
    second = await ApiInstance.configure(first.settings);
    await second.start();
    owner = await first.createOwner();
    ownerOnSecond = Object.assign(second.createCaller(owner.token), { uid: owner.uid });
  });

  it('a change through one reaches a phone on the other', async () => {
    const phone = await TestReplica.open(ownerOnSecond);
    const signal = once(await connectSocket(ownerOnSecond), CHANGES_EVENT);
    const { id } = await owner.createRecord('clients', { name: 'طارق' });
    await signal;
    await phone.runSync();
    expect(phone.records.getRecord('clients', id).name).toBe('طارق');
  });

  it('a sign-out through one disconnects the socket on the other', async () => {
    const disconnection = once(await connectSocket(ownerOnSecond), 'disconnect');
    await owner.sendRequest('POST', '/auth/logout');
    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  it('a file uploaded through one is downloaded and deleted through the other', async () => {
    const content = createPdfBytes('memorandum', LARGE_FILE_BYTES);
    const { body } = await uploadDocument(owner, { clientId: (await owner.createCase()).clientId }, content);
    const { bytes } = await ownerOnSecond.sendRequest('GET', `/documents/${body.id}`);
    expect(bytes.equals(content)).toBe(true);

    await ownerOnSecond.sendRequest('DELETE', '/office', PASSWORD_CONFIRMATION);
    expect(await bucket.blobStore.listKeys(`offices/${owner.officeId}/`)).toEqual([]);
  });

  it('a backup of the bucket is restored into an empty one', async () => {
    const bytes = createPdfBytes('claim', LARGE_FILE_BYTES);
    const { body } = await uploadDocument(owner, { clientId: (await owner.createCase()).clientId }, bytes);
    await runBackup(first);
    await second.stopProcess('SIGTERM');
    await destroyDatabase(first);
    Object.assign(first.settings, (await seaweed.createBucket('restored')).settings);
    expect((await runRestore(first)).exitCode).toBe(0);
    await first.start();
    expect((await owner.getRecord('documents', body.id)).bytes.equals(bytes)).toBe(true);
  });

  it('wrong passwords count towards one lock', async () => {
    const statuses = [];
    for (const instance of [first, second, first, second, first, second])
      statuses.push((await postPasswordSignIn(instance, owner.mobile, 'wrong password')).status);
    expect(statuses).toEqual([401, 401, 401, 401, 401, 423]);
  });

  it('writes succeed while Redis is down, and signals resume after its restart', async () => {
    let signalCount = 0;
    (await connectSocket(ownerOnSecond)).on(CHANGES_EVENT, () => signalCount++);
    await redis.stopProcess();
    expect((await owner.postRecord('clients', { name: 'طارق' })).status).toBe(201);

    await redis.start();
    const writeAndCountSignals = () =>
      owner.createRecord('clients', { name: 'هالة' }).then(() => signalCount);
    await expect.poll(writeAndCountSignals).toBeGreaterThan(0);
  });
});

describe('an S3 blob store', () => {
  const listUploads = async (Bucket) =>
    (await seaweed.client.send(new ListMultipartUploadsCommand({ Bucket }))).Uploads ?? [];

  it('rejects with the error of the content, and keeps none of it', async () => {
    const { blobStore } = await seaweed.createBucket('interrupted');
    const error = new Error('connection lost');
    async function* generateContent() {
      yield Buffer.alloc(LARGE_FILE_BYTES);
      throw error;
    }
    await expect(blobStore.writeBlob('a', Readable.from(generateContent()))).rejects.toBe(error);
    await expect(blobStore.readBlob('a')).rejects.toMatchObject({ name: 'NoSuchKey' });
    expect(await listUploads('interrupted')).toEqual([]);
  });

  it('lists the keys under a prefix past one page', async () => {
    const { blobStore } = await seaweed.createBucket('paged');
    const keys = Array.from({ length: 1001 }, (_, index) => `offices/1/${index}`);
    for (const key of [...keys, 'offices/12/a'])
      await blobStore.writeBlob(key, Readable.from([Buffer.of(1)]));
    expect((await blobStore.listKeys('offices/1/')).sort()).toEqual(keys.sort());
  });

  it('deletes only the partial uploads that began before the given time', async () => {
    const { blobStore } = await seaweed.createBucket('partial');
    const object = { Bucket: 'partial', Key: 'a' };
    const { UploadId } = await seaweed.client.send(new CreateMultipartUploadCommand(object));
    await seaweed.client.send(
      new UploadPartCommand({ ...object, UploadId, PartNumber: 1, Body: Buffer.of(1) }),
    );
    await blobStore.deletePartialBlobs(Date.now() - DAY_MS);
    expect(await listUploads('partial')).toHaveLength(1);
    await blobStore.deletePartialBlobs(Date.now() + DAY_MS);
    expect(await listUploads('partial')).toEqual([]);
  });
});
