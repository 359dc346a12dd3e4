<?xml version="1.0" encoding="utf-8"?>
<!-- From the light palette in src/theme/palettes.js. -->
<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="page">#F4F5F7</color>
</resources>
