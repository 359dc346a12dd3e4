<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Rekan</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./preview.css" />
    </head>
    <body>
        <main id="phone"></main>
        <aside>
            <label for="position">The phone is</label>
            <select id="position">
                <option value="browser">where this browser is</option>
                <option value="office">at the office</option>
                <option value="away">outside the office radius</option>
            </select>
        </aside>
        <script type="module" src="./main.js"></script>
    </body>
</html>
