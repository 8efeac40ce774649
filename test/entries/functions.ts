import '../../dev/functions/offCloud';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- the entry's exports are made at run time
module.exports = require('../../functions/src/index');
