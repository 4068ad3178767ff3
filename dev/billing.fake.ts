import { z } from 'zod';

import type { Clock } from '@/core/clock';
import {
  type Billing,
  type BillingResult,
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Storefront,
} from '@/features/billing/domain/billing.types';
import { MS_PER_DAY } from '@/utils/calendarDate';

const TRIAL_DAYS = 7;
const SUBSCRIPTION_DAYS = 30;
const SOURCES_BY_TIER = { free: null, trial: 'trial', pro: 'lifetime' } as const;
const STOREFRONT: Storefront = {
  name: 'App Store',
  manageUrl: 'https://apps.apple.com/account/subscriptions',
};

/** What the store knows about the user. */
export const fakeAccountSchema = z.object({
  entitlement: entitlementSchema,
  hasUsedTrial: z.boolean(),
});
type FakeAccount = z.infer<typeof fakeAccountSchema>;

interface FakeBillingOptions {
  clock: Clock;
  tier: Entitlement['tier'];
  /** Takes precedence over `tier`. */
  savedAccount?: FakeAccount;
  onAccountChange?: (account: FakeAccount) => void;
}

export interface FakeBehavior {
  /** The status of each purchase and restore. `unreachable` also makes the queries reject. */
  status?: BillingResult['status'];
  delayMs?: number;
}

interface FakeBilling extends Billing {
  /** Replaces the account, so the free tier is eligible for a trial again. */
  setTier(tier: Entitlement['tier']): void;
  setBehavior(behavior: FakeBehavior): void;
  approvePendingPurchase(): void;
  /** Returns to the free tier with the trial used. */
  expireTrial(): void;
}

function createEntitlement(source: Entitlement['source'], nowMs: number): Entitlement {
  switch (source) {
    case 'trial':
      return {
        tier: 'trial',
        source,
        expiresAt: nowMs + TRIAL_DAYS * MS_PER_DAY,
        hasSubscription: true,
      };
    case 'monthly':
      return {
        tier: 'pro',
        source,
        expiresAt: nowMs + SUBSCRIPTION_DAYS * MS_PER_DAY,
        hasSubscription: true,
      };
    case 'lifetime':
      return { tier: 'pro', source, expiresAt: null, hasSubscription: false };
    case null:
      return FREE_ENTITLEMENT;
  }
}

function createAccount(tier: Entitlement['tier'], nowMs: number): FakeAccount {
  return {
    entitlement: createEntitlement(SOURCES_BY_TIER[tier], nowMs),
    hasUsedTrial: tier === 'trial',
  };
}

function addPurchase(account: FakeAccount, productId: string, nowMs: number): FakeAccount {
  if (productId === 'lifetime') {
    const { hasSubscription } = account.entitlement;
    return {
      ...account,
      entitlement: { ...createEntitlement('lifetime', nowMs), hasSubscription },
    };
  }
  const source = account.hasUsedTrial ? 'monthly' : 'trial';
  return { entitlement: createEntitlement(source, nowMs), hasUsedTrial: true };
}

export function createFakeBilling({
  clock,
  tier,
  savedAccount,
  onAccountChange,
}: FakeBillingOptions): FakeBilling {
  const listeners = new Set<() => void>();
  let account = savedAccount ?? createAccount(tier, clock.getNowMs());
  let behavior: FakeBehavior = {};
  let pendingProductId: string | undefined;

  function saveAccount(newAccount: FakeAccount): void {
    account = newAccount;
    onAccountChange?.(account);
  }

  /** The stores send an event only for a change that the app did not request. */
  function publishAccount(newAccount: FakeAccount): void {
    saveAccount(newAccount);
    listeners.forEach((listener) => listener());
  }

  async function waitForStatus(): Promise<BillingResult['status']> {
    const { status = 'completed', delayMs } = behavior;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return status;
  }

  function assertReachable(status: FakeBehavior['status']): void {
    if (status === 'unreachable') throw new Error('The fake store has status "unreachable"');
  }

  return {
    storefront: { ...STOREFRONT },
    async getProducts() {
      assertReachable(await waitForStatus());
      const trialDays = account.hasUsedTrial ? undefined : TRIAL_DAYS;
      return [
        { id: 'monthly', plan: 'monthly', displayPrice: '$2.99', trialDays },
        { id: 'lifetime', plan: 'lifetime', displayPrice: '$29.99' },
      ];
    },
    async purchase(productId) {
      const status = await waitForStatus();
      if (status === 'pending') pendingProductId = productId;
      if (status !== 'completed') return { status };
      saveAccount(addPurchase(account, productId, clock.getNowMs()));
      return { status, entitlement: account.entitlement };
    },
    async restore() {
      const status = await waitForStatus();
      return status === 'completed' ? { status, entitlement: account.entitlement } : { status };
    },
    async getEntitlement() {
      assertReachable(behavior.status);
      return account.entitlement;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setTier: (newTier) => publishAccount(createAccount(newTier, clock.getNowMs())),
    setBehavior(newBehavior) {
      behavior = newBehavior;
    },
    approvePendingPurchase() {
      if (pendingProductId)
        publishAccount(addPurchase(account, pendingProductId, clock.getNowMs()));
      pendingProductId = undefined;
    },
    expireTrial: () => publishAccount({ entitlement: FREE_ENTITLEMENT, hasUsedTrial: true }),
  };
}
