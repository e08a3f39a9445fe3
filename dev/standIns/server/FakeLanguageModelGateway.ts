import type { AssistantReply } from '@dosseh/domain';
import type {
  CompletionRequest,
  LanguageModelError,
  LanguageModelGateway,
} from '../../../server/src/gateways/languageModelGateway';

const QUOTED_LINE_COUNT = 4;

/** Runs no model: it quotes the last lines of the request, so that masked values make the round trip. */
export class FakeLanguageModelGateway implements LanguageModelGateway {
  readonly requests: CompletionRequest[] = [];
  /** Each call takes the first of these, if any, in place of the quoting reply. */
  readonly queuedOutcomes: (AssistantReply | LanguageModelError)[] = [];

  createCompletion(request: CompletionRequest): Promise<AssistantReply> {
    this.requests.push(request);
    const outcome = this.queuedOutcomes.shift();
    if (outcome instanceof Error) return Promise.reject(outcome);
    const lines = request.text.split('\n').filter((line) => line !== '' && !line.endsWith(':'));
    const text = ['### رد تجريبي من خادم التطوير', ...lines.slice(-QUOTED_LINE_COUNT)].join('\n');
    return Promise.resolve(outcome ?? { text, isComplete: true });
  }
}
