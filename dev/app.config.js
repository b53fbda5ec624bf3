const { expo } = require('../app.json');

// Relative plugin paths would resolve against dev/, and this project is never prebuilt.
module.exports = { ...expo, plugins: [], icon: '../assets/icon.png' };
