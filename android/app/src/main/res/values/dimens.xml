<resources>
    <dimen name="widget_corner_radius">20dp</dimen>
    <dimen name="widget_padding">6dp</dimen>
</resources>
