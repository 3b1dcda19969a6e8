<svg viewBox="0 0 {{ width }} {{ height }}" {% if is_dense %}class="dense"{% endif %} role="img" aria-label="Map of the prayed and waiting streets">
  <filter id="glow" filterUnits="userSpaceOnUse" x="-{{ size / 20 }}" y="-{{ size / 20 }}" width="{{ width + size / 10 }}" height="{{ height + size / 10 }}">
    <feDropShadow dx="0" dy="0" stdDeviation="{{ size / 160 }}" flood-color="#f4c25b" flood-opacity="0.8" />
  </filter>
  <path class="surroundings" d="{{ surroundings_path }}" />
  <path class="pending" d="{{ pending_path }}" />
  <path class="completed" filter="url(#glow)" d="{{ completed_path }}" />
  <g class="labels" font-size="{{ size / 65 + 1 }}">
    {%- for (x, y) in labels %}
    <text x="{{ x }}" y="{{ y }}">{{ loop.index }}</text>
    {%- endfor %}
  </g>
</svg>
