import type { AssistantReply } from '@dosseh/domain';
import OpenAI, { APIError } from 'openai';
import { z } from 'zod';

export interface CompletionRequest {
  instructions: string;
  text: string;
  /** `data:` URLs. */
  imageUrls: string[];
}

export interface LanguageModelGateway {
  /** Rejects with a `LanguageModelError`. */
  createCompletion: (request: CompletionRequest) => Promise<AssistantReply>;
}

export type FailureReason = 'input_too_long' | 'refused' | 'unavailable';

/** Holds no text from the provider, whose messages can quote the request. */
export class LanguageModelError extends Error {
  override readonly name = 'LanguageModelError';

  /** `code` tells the operator the cause, for example `429 insufficient_quota`. */
  constructor(
    readonly reason: FailureReason,
    readonly code: string,
  ) {
    super(`Language model request failed with code ${code}`);
  }
}

interface ProviderSettings {
  /** The URL that `/chat/completions` is appended to. */
  apiUrl: string;
  apiKey: string;
  model: string;
  timeoutMs: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });
const refusalSchema = z.object({
  status: z.int(),
  code: z
    .string()
    .regex(/^[a-z_]{1,64}$/)
    .catch(''),
});

function toLanguageModelError(error: unknown): LanguageModelError {
  const refusal = error instanceof APIError ? refusalSchema.safeParse(error).data : undefined;
  if (refusal === undefined) return new LanguageModelError('unavailable', 'no_valid_response');
  const { status, code } = refusal;
  const logCode = `${status} ${code}`.trim();
  if (status === 413 || code === 'context_length_exceeded')
    return new LanguageModelError('input_too_long', logCode);
  return new LanguageModelError(status === 400 ? 'refused' : 'unavailable', logCode);
}

/** Some servers accept only a string, so the content is an array only when it has images. */
function buildUserContent({
  text,
  imageUrls,
}: CompletionRequest): OpenAI.ChatCompletionUserMessageParam['content'] {
  if (imageUrls.length === 0) return text;
  return [
    { type: 'text', text },
    ...imageUrls.map((url) => ({ type: 'image_url' as const, image_url: { url } })),
  ];
}

export class OpenAiCompatibleGateway implements LanguageModelGateway {
  private readonly client: OpenAI;

  constructor(private readonly settings: ProviderSettings) {
    // `logLevel` overrides OPENAI_LOG, which would print request bodies. The waiting user decides on a retry.
    this.client = new OpenAI({
      baseURL: settings.apiUrl,
      apiKey: settings.apiKey,
      maxRetries: 0,
      logLevel: 'off',
      // A redirect would send case text to a host that the operator did not name.
      fetchOptions: { redirect: 'error' },
    });
  }

  async createCompletion(request: CompletionRequest): Promise<AssistantReply> {
    const { message, finish_reason: finishReason } = await this.requestChoice(request);
    if (!message.content?.trim()) throw new LanguageModelError('refused', 'empty_completion');
    return { text: message.content, isComplete: finishReason === 'stop' };
  }

  private async requestChoice(request: CompletionRequest): Promise<z.infer<typeof choiceSchema>> {
    // The SDK's own timeout ends when the headers arrive. A signal covers the body too.
    const signal = AbortSignal.timeout(this.settings.timeoutMs);
    try {
      const completion = await this.client.chat.completions.create(
        {
          model: this.settings.model,
          store: false,
          messages: [
            { role: 'system', content: request.instructions },
            { role: 'user', content: buildUserContent(request) },
          ],
        },
        { signal },
      );
      return completionSchema.parse(completion).choices[0];
    } catch (error) {
      throw signal.aborted ? new LanguageModelError('unavailable', 'timeout') : toLanguageModelError(error);
    }
  }
}
