{% load icons %}
<ul class="remarks concerns">
  {% for concern in concerns %}
    <li>
      {% icon "alert-circle" %}
      <div class="concern">
        <div>
          <strong>{{ concern.text }}</strong>
          {% if shows_author %}
            <p class="detail">{{ concern.review.get_author_name }} · {{ concern.review.created_at|date:"M j, Y" }}</p>
          {% endif %}
        </div>
        {% if concern.answer %}
          <div class="answer">
            <p class="answer-byline">
              {% icon "key" %}
              <span>{{ concern.get_answerer_name }}, listing agent · {{ concern.answered_at|date:"M j" }}</span>
            </p>
            <p class="user-text">{{ concern.answer }}</p>
          </div>
        {% else %}
          <p class="detail unanswered">No answer yet</p>
        {% endif %}
      </div>
    </li>
  {% endfor %}
</ul>
