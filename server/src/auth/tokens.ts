import { ProblemError } from '@dosseh/domain';
import type { Request } from 'express';
import jwt from 'jsonwebtoken';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';

const AUDIENCE = 'dosseh-api';

const claimsSchema = z.object({ sessionId: z.string() });

export function signToken(
  secret: KeyObject,
  sessionId: string,
  claims: Record<string, string | number | null>,
): string {
  return jwt.sign({ ...claims, sessionId }, secret, { algorithm: 'HS256', audience: AUDIENCE });
}

/** Throws a 401 problem when `token` is malformed or was not signed with `secret`. */
export function readSessionId(secret: KeyObject, token: string): string {
  try {
    return claimsSchema.parse(jwt.verify(token, secret, { algorithms: ['HS256'], audience: AUDIENCE }))
      .sessionId;
  } catch {
    throw new ProblemError(401, 'session_invalid');
  }
}

export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
