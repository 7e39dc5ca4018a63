import type {Localization} from '../../src/device/system';

export class FakeLocalization implements Localization {
  constructor(
    public languageTags = ['en-GB'],
    public timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    public currency = 'EUR',
  ) {}

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getCurrency(): string {
    return this.currency;
  }
}
