/* global window, document */
// Runs where the app cannot, so it keeps to ES5. The three features came with
// the versions in the text, which vite.config.mts builds for.
(function () {
  if (window.BroadcastChannel && window.structuredClone && [].findLast) return;
  var notice = document.createElement('p');
  notice.id = 'too-old';
  notice.setAttribute('role', 'alert');
  notice.textContent = /^es\b/.test(navigator.language)
    ? 'Este navegador es demasiado antiguo para Kith. Actualízalo o usa Safari 15.4 (iOS 15.4), Chrome 98, Firefox 104 o uno más reciente.'
    : 'This browser is too old for Kith. Update it, or use Safari 15.4 (iOS 15.4), Chrome 98, Firefox 104 or later.';
  document.body.appendChild(notice);
})();
