import type { ErrorCode, issueTexts } from '@kith/protocol';

/** Spanish for the protocol's refusals and field issues, whose English is its own. */
export const refusalsInSpanish: Partial<
  Record<ErrorCode | keyof typeof issueTexts, string>
> = {
  invalid: 'La solicitud no es válida',
  unauthorized: 'Vuelve a iniciar sesión',
  not_found: 'No encontrado',
  too_large: 'La solicitud es demasiado grande',
  rate_limited: 'Demasiados intentos',
  internal: 'Algo salió mal en el servidor',
  unavailable: 'El servidor está ocupado. Inténtalo en un momento',
  storage_full: 'El servidor se quedó sin espacio',
  incorrect_code: 'Código incorrecto',
  code_expired: 'Este código caducó o se probó demasiadas veces',
  registration_closed:
    'Este servidor es por invitación. Pregunta a quien lo aloja',
  suspended: 'Esta cuenta está suspendida',
  country_not_allowed: 'Este servidor no envía códigos a ese país',
  sms_unavailable: 'No se pudo enviar el código. Inténtalo en un momento',
  not_in_circle: 'Solo puedes escribir a personas de tu Círculo',
  you_blocked: 'Desbloquea a esta persona para escribirle',
  account_deleted: 'Esta cuenta fue eliminada',
  request_pending: 'Puedes enviar 10 mensajes hasta que acepte tu solicitud',
  too_many_contact_groups: 'Puedes tener hasta 100 grupos de contactos',
  contact_group_exists: 'Ya tienes un grupo con ese nombre',
  'invalid.everyone': 'Ese nombre designa a todo tu Círculo. Elige otro',
  unknown_code:
    'Ese código no existe en este servidor. Revísalo e inténtalo de nuevo',
  spent_code: 'Este código ya se usó. Hace falta uno nuevo',
  lapsed_code: 'Este código caducó. Hace falta uno nuevo',
  own_code: 'Ese es tu propio código',
  number_taken: 'Este número pertenece a otra cuenta',
  own_number: 'Ese es tu propio número',
  too_many_waiting: 'Puede haber hasta 1000 números en espera',
  not_a_member: 'No eres miembro de este chat',
  admins_only: 'Solo un administrador puede hacerlo',
  group_full: 'El grupo está lleno (100)',
  last_admin: 'Primero nombra a otro administrador',
  cannot_add: 'No se puede añadir a esta persona',
  empty_message: 'Un mensaje no puede estar vacío',
  message_too_long: 'Un mensaje puede tener hasta 4000 caracteres',
  message_unavailable: 'Mensaje no disponible',
  attachment_unavailable: 'El adjunto ya no está disponible',
  wish_unavailable: 'Deseo no disponible',
  not_your_message: 'Solo quien lo envió puede hacerlo',
  edit_too_late: 'Un mensaje se puede editar durante 24 horas',
  cannot_change: 'Este mensaje no se puede cambiar',
  'invalid.required': 'No puede quedar vacío',
  'invalid.tooLong': 'Es demasiado largo',
  'invalid.characters': 'Contiene caracteres que no se pueden guardar',
  'invalid.phone': 'No es un número de teléfono',
  'invalid.code': 'Un código tiene 6 dígitos',
  'invalid.emoji': 'Una reacción es un solo emoji',
  'invalid.searchTooShort': 'Escribe al menos 2 caracteres',

  already_reserved: 'Ya está reservado',
  already_fulfilled: 'Ya está cumplido',
  own_wish: 'No puedes reservar tu propio deseo',
  not_your_reservation: 'No has reservado este deseo',
  viewer_not_in_circle: 'Un deseo solo se comparte dentro de tu Círculo',
  too_many_wishes: 'Puedes tener hasta 5000 deseos',
  goal_abandoned: 'Retoma esta meta para cambiar su avance',
  goal_completed: 'Una meta completada no se puede abandonar',
  too_many_goals: 'Puedes tener hasta 5000 metas',
  too_many_entries: 'Tus metas pueden tener hasta 50 000 avances en total',
  too_many_cards: 'Puedes tener hasta 5000 tarjetas',
  'invalid.decimal': 'Escribe un número, como 49,90',
  'invalid.decimalSize': 'Usa hasta 12 dígitos y hasta 6 decimales',
  'invalid.positive': 'Debe ser mayor que 0',
  'invalid.link': 'Un enlace empieza por http:// o https://',
  'invalid.currency': 'Escribe 3 letras o un símbolo, como EUR o €',
  'invalid.date': 'Escribe una fecha completa',
  'invalid.timeZone': 'No es una zona horaria',
  'invalid.deadline':
    'La fecha límite no puede ser anterior al día en que se fijó la meta',
  'invalid.futureDate': 'Ese día aún no ha llegado',
  'invalid.tooManySteps': 'Una meta puede tener hasta 50 pasos',
  'invalid.eanDigits': 'Un código EAN solo tiene dígitos',
  'invalid.eanTooShort': 'Demasiado corto: un código EAN-13 tiene 13 dígitos',
  'invalid.eanTooLong': 'Demasiado largo: un código EAN-13 tiene 13 dígitos',
  'invalid.eanCheckDigit':
    'El dígito de control no coincide. Compara el código con la tarjeta',
  'invalid.ean8Length': 'Un código EAN-8 tiene 8 dígitos',
  'invalid.code128':
    'Code 128 no admite acentos ni otros alfabetos. Prueba con QR',
  'invalid.code39':
    'Code 39 solo admite de la A a la Z, dígitos, espacios y - . $ / + %',
  'invalid.itf': 'Un código ITF tiene un número par de dígitos',
  'invalid.codabar':
    'Codabar admite dígitos y - $ : / . +, con o sin una letra de la A a la D en ambos extremos',
  'invalid.tooLongToScan':
    'Demasiado largo para leerse desde un teléfono en este formato. Prueba con QR',
  'invalid.bankSecret':
    'Podría ser un número de tarjeta, una caducidad o un código de seguridad, que Kith nunca guarda',
  'invalid.paymentCard':
    'Parece el número completo de una tarjeta de pago, que Kith nunca guarda',
  'invalid.last4': 'Escribe exactamente los últimos 4 dígitos',
  'invalid.bankOnly': 'Solo las tarjetas bancarias lo tienen',
  'invalid.notForBank': 'Una tarjeta bancaria no lleva código ni foto',
  'invalid.colour': 'Un color se escribe como #CC3E70',

  upload_too_large:
    'Las fotos y los vídeos pueden ocupar hasta 100 MB, y los archivos hasta 50 MB',
  quota_exceeded: 'Tu espacio en este servidor está lleno',
  unreadable_media:
    'Está dañado o tiene un formato que no se puede mostrar. Envíalo como archivo',
  too_many_pixels:
    'Tiene demasiados píxeles para mostrarse. Envíalo como archivo',
  upload_conflict: 'La subida va por otro punto',
  range_unavailable: 'El archivo no tiene esos bytes',
};
