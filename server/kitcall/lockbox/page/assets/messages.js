const MESSAGES = {
  en: {
    loading: ['Opening the document', 'It is being decrypted on your device.'],
    expired: [
      'Link expired',
      'Links last 7 days, and the sender can end them sooner. Ask the sender for a new one.',
    ],
    incomplete: [
      'This link is incomplete',
      'Part of it was cut off. Copy the whole link from the message, or ask the sender for a new one.',
    ],
    undecryptable: [
      'This document can’t be opened',
      'The link or the file has been changed. Ask the sender for a new link.',
    ],
    insecure: [
      'A secure connection is needed',
      'Your browser only decrypts documents on an https:// address. Let the sender know.',
    ],
    unreachable: [
      'The document didn’t load',
      'Check your connection and try again.',
    ],
    sharedBy: name => `Shared by ${name}`,
    file: 'File',
    size: 'Size',
    expires: 'Link expires',
    download: 'Download',
    retry: 'Try again',
    footer:
      'Encrypted on the sender’s phone. The key is in your link and is never sent to the server.',
  },
  de: {
    loading: [
      'Dokument wird geöffnet',
      'Es wird auf Ihrem Gerät entschlüsselt.',
    ],
    expired: [
      'Link abgelaufen',
      'Links gelten 7 Tage und können vorher widerrufen werden. Bitten Sie den Absender um einen neuen.',
    ],
    incomplete: [
      'Dieser Link ist unvollständig',
      'Ein Teil wurde abgeschnitten. Kopieren Sie den ganzen Link aus der Nachricht oder bitten Sie um einen neuen.',
    ],
    undecryptable: [
      'Das Dokument lässt sich nicht öffnen',
      'Der Link oder die Datei wurde verändert. Bitten Sie den Absender um einen neuen Link.',
    ],
    insecure: [
      'Sichere Verbindung erforderlich',
      'Ihr Browser entschlüsselt Dokumente nur unter einer https://-Adresse. Sagen Sie dem Absender Bescheid.',
    ],
    unreachable: [
      'Das Dokument wurde nicht geladen',
      'Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    ],
    sharedBy: name => `Geteilt von ${name}`,
    file: 'Datei',
    size: 'Größe',
    expires: 'Link gültig bis',
    download: 'Herunterladen',
    retry: 'Erneut versuchen',
    footer:
      'Auf dem Telefon des Absenders verschlüsselt. Der Schlüssel steckt in Ihrem Link und wird nie an den Server gesendet.',
  },
  es: {
    loading: [
      'Abriendo el documento',
      'Se está descifrando en tu dispositivo.',
    ],
    expired: [
      'Enlace caducado',
      'Los enlaces duran 7 días y pueden revocarse antes. Pide uno nuevo a quien te lo envió.',
    ],
    incomplete: [
      'Este enlace está incompleto',
      'Se ha cortado una parte. Copia el enlace entero del mensaje o pide uno nuevo.',
    ],
    undecryptable: [
      'No se puede abrir este documento',
      'El enlace o el archivo se han modificado. Pide un enlace nuevo a quien te lo envió.',
    ],
    insecure: [
      'Se necesita una conexión segura',
      'Tu navegador solo descifra documentos en una dirección https://. Avisa a quien te lo envió.',
    ],
    unreachable: [
      'El documento no se ha cargado',
      'Comprueba tu conexión y vuelve a intentarlo.',
    ],
    sharedBy: name => `Compartido por ${name}`,
    file: 'Archivo',
    size: 'Tamaño',
    expires: 'El enlace caduca',
    download: 'Descargar',
    retry: 'Reintentar',
    footer:
      'Cifrado en el teléfono del remitente. La clave está en tu enlace y nunca se envía al servidor.',
  },
};

const getLanguage = tag => tag.split('-')[0];

export const locale =
  navigator.languages.find(tag => getLanguage(tag) in MESSAGES) ?? 'en';

export const messages = MESSAGES[getLanguage(locale)];
