{%- if let Some(ends_on) = ends_on -%}
  {{ self.format_date(starts_on) }} to {{ self.format_date(ends_on) }}
{%- else -%}
  From {{ self.format_date(starts_on) }}
{%- endif %}
{% let days_to_start = self.count_days_until(starts_on) -%}
{%- if days_to_start == 1 -%}
  · <span>Starts tomorrow</span>
{%- else if days_to_start > 1 -%}
  · <span>Starts in {{ days_to_start }} days</span>
{%- else if let Some(ends_on) = ends_on -%}
  {%- let days_to_end = self.count_days_until(ends_on) -%}
  {%- if days_to_end < 0 -%}
    · <span>Ended</span>
  {%- else if days_to_end == 0 -%}
    · <span>Last day</span>
  {%- else -%}
    · <span>{{ days_to_end }} day{{ days_to_end|pluralize }} to go</span>
  {%- endif -%}
{%- endif -%}
