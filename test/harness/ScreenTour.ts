import type {Page} from '@playwright/test';

import type {AppDriver} from '@veduta/test/harness/AppDriver';
import {pressDialogButton, pressPanelButton} from '@veduta/test/harness/credits';

type InspectScreen = (screenName: string) => Promise<void>;

/** Visits every screen and dialog in German, starting from the first launch. Call its methods in the order that they are declared. */
export class ScreenTour {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly inspectScreen: InspectScreen,
  ) {}

  async visitWeatherScreens() {
    await this.inspectWhenShown('Onboarding', 'Starte da, wo du bist');
    await this.pressButtons('Weiter');
    await this.inspectWhenShown('Weather', /^Gefühlt/);
    await this.pressButtons(/^Heute, /);
    await this.inspectWhenShown('Day', 'UV-Maximum');
    await this.pressButtons('Schließen');

    await this.page.reload();
    await this.inspectWhenShown('Weather with the offer', 'Vorhersage und Warnungen erhalten');
    await this.pressButtons('Vorhersage und Warnungen erhalten');
    await this.inspectWhenShown('NotificationOffer', 'Fertig');
    await this.pressButtons('Fertig');

    await pressPanelButton(this.app, 'Raise an alert');
    await this.app.getButton(/^Thunderstorm warning/).waitFor();
    await pressPanelButton(this.app, 'Raise an alert');
    await this.inspectWhenShown('Weather with alerts', 'Flood warning');
    await this.pressButtons(/^Flood warning/);
    await this.inspectWhenShown('Alerts', 'Wetterwarnungen');
    await this.pressButtons(/^Thunderstorm warning/);
    await this.inspectWhenShown('Alert', 'Quelle');
    await this.pressButtons('Zurück', 'Zurück');
    await pressPanelButton(this.app, 'Clear alerts');

    await this.pressButtons('Paris, Stadt wechseln');
    await this.app.screen.getByRole('searchbox').fill('rio de');
    await this.inspectWhenShown('City search', /Janeiro/);
    await this.pressButtons(/^Rio de Janeiro, /, 'Rio de Janeiro, Stadt wechseln');
    await this.inspectWhenShown('Cities', 'Aktueller Standort');
    await this.pressButtons('Schließen');
  }

  async visitCreditScreens() {
    await this.pressButtons(/^Guthaben: /);
    await this.inspectWhenShown('Credits', /€5.99 im Monat/);
    await this.pressButtons(/^Abonnieren, /);
    await this.inspectDialog('Recovery code dialog', 'Sicherungscode anzeigen');
    await this.inspectWhenShown('RecoveryCode', 'Code kopieren');
    await this.pressButtons('Zurück');
    await this.inspectWhenShown('Credits with a subscription', 'Abo verwalten');
    await this.pressButtons('Käufe wiederherstellen');
    await this.inspectDialog('Restore dialog', 'Abbrechen');
    await this.pressButtons('Sicherungscode eingeben');
    await this.inspectWhenShown('EnterRecoveryCode', 'Code eingeben');
    await this.pressButtons('Zurück', 'Schließen');
  }

  async visitSceneScreens() {
    await this.app.openTab('Galerie');
    await this.inspectWhenShown('Empty Gallery', 'Noch keine Szenen');
    await this.app.openTab('Erstellen');
    await this.inspectWhenShown('Create', 'Aquarell');
    await this.pressButtons(/Wahrzeichen: /);
    await this.inspectWhenShown('Landmarks', 'Fertig');
    await this.pressButtons('Fertig');

    await this.startJob('hang');
    await this.inspectWhenShown('Progress', /Credit ist reserviert/);
    await this.pressButtons('Abbrechen');
    await this.startJob('fail');
    await this.inspectWhenShown('Failure', 'Pro für 1 Credit');
    await this.pressButtons('Nicht jetzt');

    await this.startJob('quick');
    await this.inspectWhenShown('Scene', 'Animieren');
    await this.pressButtons('Löschen');
    await this.inspectDialog('Delete scene dialog', 'Behalten');
    await this.pressButtons('Vollbild');
    await this.app.getButton('Schließen').waitFor();
    await this.inspectScreen('SceneViewer');
    await this.pressButtons('Schließen', 'Zurück');

    await pressPanelButton(this.app, 'Fill Gallery with earlier years');
    await this.app.openTab('Galerie');
    await this.inspectWhenShown('Gallery', /^An diesem Tag/);
    await this.pressButtons('Auswählen', 'Alle auswählen');
    await this.inspectWhenShown('Gallery with a selection', 'Alle abwählen');
    await this.pressButtons('Fertig');
    await this.pressButtons('Rückblick');
    await this.inspectWhenShown('Recap', 'Dieses Jahr');
    await this.app.screen.getByRole('radio', {name: 'Letzte 7 Tage'}).click();
    await this.inspectWhenShown('Recap with the calendar', 'Von');
    await this.pressButtons('Zurück');
  }

  async visitSettingsScreens() {
    await this.app.openTab('Einstellungen');
    await this.inspectWhenShown('Settings', 'Allgemein');
    await this.app.panel.getByRole('switch', {name: 'Deny notifications'}).click();
    await this.app.screen.getByRole('switch', {name: 'Amtliche Warnungen'}).click();
    await this.inspectWhenShown('Settings after a refusal', 'Einstellungen öffnen');

    await this.pressButtons('Sprache, Deutsch');
    await this.inspectScreen('Language menu');
    await this.page.getByRole('radio', {name: 'Deutsch'}).click();

    await this.pressButtons('Zeiten und Städte', /^Uhrzeit, /);
    await this.inspectWhenShown('Notifications', 'Warnstufe');
    await this.pressButtons(/^Ruhezeit, /);
    await this.inspectWhenShown('QuietHours', 'Beginn');
    await this.pressButtons('Zurück', 'Zurück');

    for (const [screenName, role, name] of [
      ['WidgetCity', 'button', 'Stadt im Widget'],
      ['WidgetGuide', 'button', 'So fügst du ein Widget hinzu'],
      ['Privacy', 'link', 'Datenschutz'],
      ['Licenses', 'link', 'Lizenzen'],
      ['Terms', 'link', 'Bedingungen'],
    ] as const) {
      await this.app.screen.getByRole(role, {name}).click();
      await this.app.getButton('Zurück').waitFor();
      await this.inspectScreen(screenName);
      await this.pressButtons('Zurück');
    }

    await this.pressButtons('Alle meine Daten löschen');
    await this.inspectDialog('Delete data dialog', 'Abbrechen');
  }

  async visitDeletionScreens() {
    await this.app.addOtherDevice();
    await this.pressButtons('Alle meine Daten löschen');
    await this.inspectWhenShown('DeleteData', 'Überall löschen');
    await this.pressButtons('Von diesem Handy entfernen');
    await this.inspectWhenShown('RemovePhone', 'Code kopieren');
    await this.app.panel.getByRole('switch', {name: 'Offline', exact: true}).click();
    await this.pressButtons('Von diesem Handy entfernen');
    await this.inspectDialog('Remove phone dialog', 'Entfernen');
    await this.inspectWhenShown('Onboarding with a pending removal', /^Dieses Handy hat noch Zugriff/);
  }

  private async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.app.getButton(name).first().click();
    }
  }

  private async startJob(painterMode: Parameters<AppDriver['setPainterMode']>[0]) {
    await this.app.setPainterMode(painterMode);
    await this.pressButtons('Erstellen, 1 Credit');
  }

  private async inspectWhenShown(screenName: string, text: string | RegExp) {
    await this.app.screen.getByText(text, {exact: true}).filter({visible: true}).first().waitFor();
    await this.inspectScreen(screenName);
  }

  private async inspectDialog(dialogName: string, closingButtonName: string) {
    await this.page.getByRole('dialog').waitFor();
    await this.inspectScreen(dialogName);
    await pressDialogButton(this.page, closingButtonName);
    await this.page.locator('[aria-modal]').waitFor({state: 'detached'});
  }
}
