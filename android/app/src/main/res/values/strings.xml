<resources>
    <string name="app_name">Hinowa</string>
    <string name="widget_small_name">Day ring</string>
    <string name="widget_small_description">Your day and the time at a glance.</string>
    <string name="widget_medium_name">Up next</string>
    <string name="widget_medium_description">Your day, with what is on now and next.</string>
    <string name="widget_large_name">Whole day</string>
    <string name="widget_large_description">Every block of your day, with its title.</string>
    <string name="widget_open_app">Open Hinowa to see your day</string>
</resources>
