<resources>
    <string name="app_name">Hinowa</string>
    <string name="widget_small_name">1日の円グラフ</string>
    <string name="widget_small_description">今日の予定と現在時刻がひと目でわかります。</string>
    <string name="widget_medium_name">次の予定</string>
    <string name="widget_medium_description">円グラフと、いまの予定・次の予定を表示します。</string>
    <string name="widget_large_name">1日の予定</string>
    <string name="widget_large_description">今日の予定をタイトル付きで表示します。</string>
    <string name="widget_open_app">アプリを開くと今日の予定が表示されます</string>
</resources>
