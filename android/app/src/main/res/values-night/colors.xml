<?xml version="1.0" encoding="utf-8"?>
<!-- From the dark palette in src/theme/palettes.js. -->
<resources>
    <color name="accent">#A5A9FF</color>
    <color name="page">#0E1116</color>
</resources>
