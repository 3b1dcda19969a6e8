<a href="mailto:{{ config.operator_email }}">{{ config.operator_email }}</a>
