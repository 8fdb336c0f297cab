const { expect } = require('@playwright/test');

const { MAIN_VARIANTS } = require('./capture');
const { createEmailAddress } = require('./DevServer');
const { test } = require('./fixtures');
const { dragRight, drawSignature } = require('./gestures');
const { LONG_NAMES } = require('./Landlord');
const { extractPdfText } = require('./pdf');

module.exports = {
  createEmailAddress,
  dragRight,
  drawSignature,
  expect,
  extractPdfText,
  LONG_NAMES,
  MAIN_VARIANTS,
  test,
};
