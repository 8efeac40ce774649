// Serves a built package's ingestReading as Cloud Functions does, in a process that a test can kill.
const { http } = require('@google-cloud/functions-framework');
const { getTestServer } = require('@google-cloud/functions-framework/testing');

http('ingestReading', require(process.argv[2]).ingestReading);
const server = getTestServer('ingestReading').listen(0, '127.0.0.1', () => process.send(server.address().port));
