type Bucket = 'subscription' | 'pack';

interface Purchase {
  bucket: Bucket;
  startDay: number;
  isRefunded: boolean;
  added?: number;
  revoked?: number;
}

/** The credit rules restated over whole days and plain numbers. It deliberately imports nothing from the product. */
export class WalletModel {
  day = 0;
  balance = {subscription: 0, pack: 0};
  offer = 'never';
  private readonly holds = new Map<string, Record<Bucket, number>>();
  private readonly purchases = new Map<string, Purchase>();
  private readonly coveredDays = new Set<number>();
  private lapses: {day: number; credits: number}[] = [];

  getCost(type: string) {
    return {standard: 1, pro: this.offer === 'pending' ? 1 : 3, video: 5, recap: 8}[type];
  }

  canAfford(type: string) {
    return this.getCost(type) <= this.balance.subscription + this.balance.pack;
  }

  holdJob(sceneId: string, type: string) {
    const hold = {subscription: 0, pack: 0};
    for (let count = 0; count < this.getCost(type); count++) {
      const bucket = this.balance.subscription > 0 ? 'subscription' : 'pack';
      this.balance[bucket]--;
      hold[bucket]++;
    }
    this.holds.set(sceneId, hold);
    if (type === 'pro' && this.offer === 'pending') {
      this.offer = 'used';
    }
  }

  endJob(sceneId: string, outcome: string) {
    const hold = this.holds.get(sceneId);
    this.holds.delete(sceneId);
    if (!hold || outcome === 'done') {
      return;
    }
    this.returnCredits('pack', hold.pack);
    this.returnCredits('subscription', hold.subscription);
    if (outcome !== 'cancelled' && this.offer === 'never') {
      this.offer = 'pending';
    }
  }

  advanceDays(dayCount: number) {
    this.day += dayCount;
    this.applyLapse();
  }

  coverDays(startDay: number, dayCount: number) {
    for (let day = startDay; day < startDay + dayCount; day++) {
      this.coveredDays.add(day);
    }
  }

  /** `isRefunded` is undefined for the original proof, which is older than any refund or reversal. */
  reportPurchase(id: string, bucket: Bucket, startDay: number, isRefunded?: boolean) {
    const purchase = this.purchases.get(id) ?? {bucket, startDay, isRefunded: false};
    purchase.isRefunded = isRefunded ?? purchase.isRefunded;
    this.purchases.set(id, purchase);

    const firstCoveredDay = this.findFirstCoveredDay();
    for (const lapse of this.lapses.filter(({day}) => day >= firstCoveredDay)) {
      this.returnCredits('subscription', lapse.credits);
    }
    this.lapses = this.lapses.filter(({day}) => day < firstCoveredDay);
    for (const candidate of [...this.purchases.values()].sort((first, second) => first.startDay - second.startDay)) {
      if (candidate.bucket === 'pack' || candidate.startDay >= firstCoveredDay) {
        this.settlePurchase(candidate);
      }
    }
  }

  private settlePurchase(purchase: Purchase) {
    const {bucket} = purchase;
    if (purchase.isRefunded) {
      if (purchase.added !== undefined && purchase.revoked === undefined) {
        purchase.revoked = Math.min(purchase.added, this.balance[bucket]);
        this.balance[bucket] -= purchase.revoked;
      }
    } else if (purchase.added === undefined) {
      purchase.added = bucket === 'pack' ? 50 : Math.min(150, 300 - this.balance.subscription);
      this.balance[bucket] += purchase.added;
    } else if (purchase.revoked !== undefined) {
      this.returnCredits(bucket, purchase.revoked);
      purchase.revoked = undefined;
    }
  }

  private returnCredits(bucket: Bucket, credits: number) {
    this.balance[bucket] += credits;
    this.applyLapse();
    this.balance.subscription = Math.min(300, this.balance.subscription);
  }

  private applyLapse() {
    const lastCoveredDay = Math.max(...this.coveredDays);
    if (this.day > lastCoveredDay && this.balance.subscription > 0) {
      this.lapses.push({day: lastCoveredDay, credits: this.balance.subscription});
      this.balance.subscription = 0;
    }
  }

  /** Returns the first day of the latest unbroken run of covered days, or Infinity if that run has ended. */
  private findFirstCoveredDay() {
    let day = Math.max(...this.coveredDays);
    if (this.day > day) {
      return Infinity;
    }
    while (this.coveredDays.has(day - 1)) {
      day--;
    }
    return day;
  }
}
