<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Moundside</title>
        <!-- An inline icon: Chromium requests an icon file again on every navigation, which fails offline. -->
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
