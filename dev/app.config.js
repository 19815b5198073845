module.exports = require('../app.config')({ images: '../assets/images' });
