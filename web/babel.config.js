module.exports = { extends: '../babel.browser.js' };
