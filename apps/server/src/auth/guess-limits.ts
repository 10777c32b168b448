import { Refusal } from '@crm/domain';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose secret the request tries: an e-mail address, or the caller's user id. */
    guessedAccount: string;
  }
}

/** Wrong tries allowed within the window, on each route that checks a secret. */
export const GUESS_LIMITS = {
  windowMinutes: 15,
  accountFromAddress: 10,
  account: 100,
  address: 100,
} as const;

const REMEMBERED_DAYS = 30;
const REMEMBERED_KEYS = 20_000;

export type GuessLimiter = <Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  attempt: () => Result | Promise<Result>,
) => Promise<Result>;

const addressKey = (request: FastifyRequest): string =>
  `${request.routeOptions.url} ${normalizeIP(request.ip ?? '')}`;
const accountKey = (request: FastifyRequest): string =>
  `${request.routeOptions.url} ${request.guessedAccount}`;
const pairKey = (request: FastifyRequest): string =>
  `${addressKey(request)} ${request.guessedAccount}`;

function tooManyTries(seconds: number): Refusal {
  const minutes = Math.ceil(seconds / 60);
  const message = `Too many wrong tries. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`;
  return new Refusal(429, { code: 'too_many_requests', message });
}

/** Runs work with the same key one at a time. */
function takingTurns(): <Result>(key: string, work: () => Promise<Result>) => Promise<Result> {
  const last = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const turn = (last.get(key) ?? Promise.resolve()).then(work, work);
    last.set(key, turn);
    return turn.finally(() => last.get(key) === turn && last.delete(key));
  };
}

/**
 * Only refusals count, and first against one account from one address, so that a forgetful
 * colleague locks out nobody else. The two wider limits stop guessing across accounts or across
 * addresses; they spare an account that has succeeded from this address before.
 */
export async function setUpGuessLimits(app: FastifyInstance): Promise<GuessLimiter> {
  await app.register(rateLimit, { global: false });
  app.decorateRequest('guessedAccount', '');

  const tally = (keyGenerator: typeof pairKey, max: number, minutes: number) => {
    const options = { keyGenerator, max, timeWindow: minutes * 60_000, cache: REMEMBERED_KEYS };
    const count = app.createRateLimit(options);
    return {
      add: count,
      /** Zero unless it is full. */
      async secondsFull(request: FastifyRequest): Promise<number> {
        const state = await count(request, { increment: false });
        return !state.isAllowed && state.isExceeded ? state.ttlInSeconds : 0;
      },
    };
  };
  const { windowMinutes } = GUESS_LIMITS;
  const narrow = tally(pairKey, GUESS_LIMITS.accountFromAddress, windowMinutes);
  const all = [
    narrow,
    tally(accountKey, GUESS_LIMITS.account, windowMinutes),
    tally(addressKey, GUESS_LIMITS.address, windowMinutes),
  ];
  const successes = tally(pairKey, 1, REMEMBERED_DAYS * 24 * 60);
  // Tries sent all at once would otherwise each pass the check before any had failed.
  const [byAddress, byAccount] = [takingTurns(), takingTurns()];
  const inTurn = <Result>(request: FastifyRequest, work: () => Promise<Result>): Promise<Result> =>
    byAddress(addressKey(request), () => byAccount(accountKey(request), work));

  return (request, reply, attempt) =>
    inTurn(request, async () => {
      const limits = (await successes.secondsFull(request)) ? [narrow] : all;
      const wait = Math.max(...(await Promise.all(limits.map((one) => one.secondsFull(request)))));
      if (wait > 0) {
        void reply.header('retry-after', wait);
        throw tooManyTries(wait);
      }
      try {
        const result = await attempt();
        await successes.add(request);
        return result;
      } catch (error) {
        // A deactivated member gave the right password, and must get in once reactivated.
        const wrong = error instanceof Refusal && error.body.code !== 'member_deactivated';
        if (wrong) await Promise.all(all.map(({ add }) => add(request)));
        throw error;
      }
    });
}
